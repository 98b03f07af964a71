import { useSheet } from '@/hooks/common/useSheet';
import { pressControl, renderScreen } from '@/testing';

import { Button, FilterSheet } from '.';

const onApply = jest.fn();

function SeasonFilter() {
  const sheet = useSheet();
  return (
    <>
      <Button label="Open" onPress={sheet.open} />
      <FilterSheet
        {...sheet.props}
        title="Filters"
        applyLabel="Apply"
        filters={{ gender: 'men', season: 'spring' }}
        onApply={onApply}
      >
        {(_draft, editDraft) => <Button label="Winter" onPress={() => editDraft({ season: 'winter' })} />}
      </FilterSheet>
    </>
  );
}

beforeEach(async () => {
  renderScreen(SeasonFilter);
  await pressControl('Open');
  await pressControl('Winter');
});

test('applying keeps the filters that were not edited', async () => {
  await pressControl('Apply');

  expect(onApply).toHaveBeenCalledWith({ gender: 'men', season: 'winter' });
});

test('closing discards the draft', async () => {
  await pressControl('Close');
  await pressControl('Open');

  await pressControl('Apply');

  expect(onApply).toHaveBeenCalledWith({ gender: 'men', season: 'spring' });
});

test('Reset removes every filter', async () => {
  await pressControl('Reset');

  expect(onApply).toHaveBeenCalledWith({});
});
