import { BrandsForm } from './BrandsForm';
import { PriceForm } from './PriceForm';
import { ProfileForm } from './ProfileForm';
import { StylesForm } from './StylesForm';

/** Each section is a step of onboarding, headed by its `question`, and a screen of Settings, under its `title`. */
export const SECTIONS = {
  profile: {
    Form: ProfileForm,
    title: 'Edit profile',
    question: 'What should we call you?',
    description: 'Anyone on Twirl can see your name and photo.',
  },
  styles: {
    Form: StylesForm,
    title: 'Styles',
    question: "What's your style?",
    description: 'Pick 3 or more. Your feed starts from these.',
  },
  brands: {
    Form: BrandsForm,
    title: 'Brands',
    question: 'Any favourite brands?',
    description: "Pick up to 10, or none. We'll show them first.",
  },
  price: {
    Form: PriceForm,
    title: 'Price range',
    question: 'What do you usually spend?',
    description: "Think of one piece. We'll show this range first.",
  },
};
