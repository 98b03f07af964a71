import type { IconName } from '@/components/common';

type Section = { icon: IconName; title: string; paragraphs: string[] };

/** The periods are those of the table in docs/privacy.md. */
export const PRIVACY_NOTICE: Section[] = [
  {
    icon: 'human',
    title: 'Your try-on photos',
    paragraphs: [
      "With your consent, we work out the pose and body shape in an avatar photo to draw clothes on it. That happens on our own servers. We don't identify faces or train AI on your photos.",
      'Avatars and try-on images are stored encrypted, and only you can see them unless you post one. Withdraw your consent in Settings and we delete them.',
    ],
  },
  {
    icon: 'database-outline',
    title: 'What else we keep, and why',
    paragraphs: [
      'To give you the service you asked for: your email address, profile, wardrobe, plans, looks, comments, folders and orders, and your bank details when you withdraw earnings.',
      "In our legitimate interest: what you like, save, try on and buy, to order your feed; the look you shopped from, to pay its creator; and reports, to keep Twirl safe. Photos and videos are checked automatically for nudity before they're posted or used for try-on.",
    ],
  },
  {
    icon: 'account-group-outline',
    title: 'Who sees it',
    paragraphs: [
      'Other members see your name, username and profile photo. You choose who sees your looks and wardrobe. Our moderators see anything that gets reported.',
      "A store gets the delivery address for its order. Our payment service, Stripe, gets your email address and what you're buying, and your card number goes only to them. Our hosting and email providers handle data on our behalf. We show no adverts and never sell your data.",
    ],
  },
  {
    icon: 'timer-sand',
    title: 'How long we keep it',
    paragraphs: [
      'Most things stay until you delete them or your account, which we erase within 30 days. Uploads you never use go after about a day, and full bank details as soon as the withdrawal is settled.',
      'The law requires us to keep records of orders and payouts. When you delete your account, we keep those without your name or address.',
    ],
  },
  {
    icon: 'scale-balance',
    title: 'Your rights',
    paragraphs: [
      'You can see, correct, download and delete your data in Settings at any time.',
      'Twirl is the controller of your data. To object to a use, restrict it or ask a question, reply to any email from us. You can also complain to the data protection authority in your country.',
    ],
  },
];
