import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from './Button';
import { Sheet, type SheetProps } from './Sheet';
import { Row } from './Stack';

type Props<Filters> = Pick<SheetProps, 'isOpen' | 'onClose' | 'title'> & {
  filters: Partial<Filters>;
  applyLabel: string;
  onApply: (filters: Partial<Filters>) => void;
  children: (draft: Partial<Filters>, editDraft: (changes: Partial<Filters>) => void) => ReactNode;
};

/** Edits a draft of `filters`. Closing the sheet without applying discards the draft. */
export function FilterSheet<Filters>({
  filters,
  applyLabel,
  onApply,
  onClose,
  children,
  ...sheetProps
}: Props<Filters>) {
  const [changes, setChanges] = useState<Partial<Filters>>({});
  const draft = { ...filters, ...changes };

  function closeSheet() {
    setChanges({});
    onClose();
  }

  function applyFilters(newFilters: Partial<Filters>) {
    closeSheet();
    onApply(newFilters);
  }

  const footer = (
    <Row gap="md" align="stretch">
      <Button label="Reset" variant="secondary" onPress={() => applyFilters({})} style={styles.resetButton} />
      <Button label={applyLabel} onPress={() => applyFilters(draft)} style={styles.applyButton} />
    </Row>
  );

  return (
    <Sheet {...sheetProps} onClose={closeSheet} footer={footer}>
      {children(draft, (newChanges) => setChanges({ ...changes, ...newChanges }))}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  resetButton: { minWidth: '30%' },
  applyButton: { flex: 1 },
});
