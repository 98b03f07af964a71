import { StackActions, useNavigation } from '@react-navigation/native';

import { pressControl, renderScreen } from '@/testing';

import { Button } from './Button';
import { Sheet } from './Sheet';

function NavigatingSheet({ onClose }: { onClose: () => void }) {
  const navigation = useNavigation();
  return (
    <Sheet isOpen title="Options" onClose={onClose}>
      <Button label="Open screen" onPress={() => navigation.dispatch(StackActions.push('Previous'))} />
    </Sheet>
  );
}

test('a sheet closes when another screen opens above its own', async () => {
  const onClose = jest.fn();
  renderScreen(<NavigatingSheet onClose={onClose} />);

  await pressControl('Open screen');

  expect(onClose).toHaveBeenCalled();
});
