import { StackActions, useNavigation } from '@react-navigation/native';
import { act, screen } from '@testing-library/react-native';
import { create } from 'zustand';

import { pressControl, renderScreen } from '@/testing';
import { fakeSheetAnimation } from '@/testing/fakeBottomSheet';

import { Button } from './Button';
import { Sheet } from './Sheet';
import { Text } from './Text';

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

test('a sheet hides the screen beneath it from screen readers', () => {
  renderScreen(
    <>
      <Text>Screen</Text>
      <NavigatingSheet onClose={jest.fn()} />
    </>,
  );

  expect(screen.queryByText('Screen')).toBeNull();
});

const useSheetState = create(() => ({ isOpen: true, label: 'First' }));

function StoreDrivenSheet() {
  const { isOpen, label } = useSheetState();
  return (
    <Sheet isOpen={isOpen} title="Options" onClose={() => useSheetState.setState({ isOpen: false })}>
      <Text>{label}</Text>
    </Sheet>
  );
}

describe('a sheet whose closing animation never ends', () => {
  beforeEach(() => {
    jest.useFakeTimers();
    jest.spyOn(fakeSheetAnimation, 'runClosing').mockImplementation(() => undefined);
    useSheetState.setState(useSheetState.getInitialState());
    renderScreen(StoreDrivenSheet);
    act(() => useSheetState.setState({ isOpen: false, label: 'Second' }));
  });

  afterEach(() => {
    jest.restoreAllMocks();
    jest.useRealTimers();
  });

  test('keeps its last content meanwhile', () => {
    expect(screen.getByText('First', { includeHiddenElements: true })).toBeOnTheScreen();
  });

  test('unmounts after a timeout', () => {
    act(() => jest.advanceTimersByTime(1000));

    expect(screen.queryByText('Options', { includeHiddenElements: true })).toBeNull();
  });

  test('stays open when it is reopened before the timeout', () => {
    act(() => useSheetState.setState({ isOpen: true }));
    act(() => jest.advanceTimersByTime(1000));

    expect(screen.getByText('Second')).toBeOnTheScreen();
  });
});
