import { screen } from '@testing-library/react-native';

import { plansQuery } from '@/hooks/wardrobe/queries';
import { fillField, pressControl, renderScreen, setOnline } from '@/testing';
import { buildPlan, seedWardrobe } from '@/testing/wardrobe';

import { PlanEditorScreen } from './PlanEditorScreen';

function renderEditor(params?: object) {
  seedWardrobe({ plans: [buildPlan({ startDate: '2027-10-30', endDate: '2027-11-02' })] });
  setOnline(false);
  return renderScreen(PlanEditorScreen, { params });
}

async function pickDate(rowLabel: RegExp, date: string) {
  await pressControl(rowLabel);
  await fillField('Date', date);
  await pressControl('Done');
}

test('a plan needs a name', async () => {
  renderEditor();

  await pressControl('Create plan');

  expect(await screen.findByText('Give this plan a name.')).toBeOnTheScreen();
});

test('creates a plan of the chosen kind', async () => {
  renderEditor();
  await pressControl('Work', 'radio');
  await fillField('Plan name', 'Client week');

  await pressControl('Create plan');

  expect(plansQuery.getData()[0]).toMatchObject({ kind: 'work', title: 'Client week' });
});

test('moving the first day past the last keeps the length', async () => {
  renderEditor({ planId: 'plan-1' });
  await pickDate(/^First day/, '2027-12-01');

  await pressControl('Save');

  expect(plansQuery.getData()).toMatchObject([{ startDate: '2027-12-01', endDate: '2027-12-04' }]);
});

test('a plan of more than 90 days is refused', async () => {
  renderEditor({ planId: 'plan-1' });

  await pickDate(/^Last day/, '2028-01-28');

  expect(await screen.findByText('A plan can last up to 90 days.')).toBeOnTheScreen();
});
