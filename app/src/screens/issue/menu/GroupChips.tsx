import type { MenuGroup } from '@einvoice/core/products/menu';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useTexts, useWords } from '../../../i18n';
import { Chip, Row, sizes, space, useLayout } from '../../../ui';
import { useKeysToSearch } from './keys-to-search';
import { menuTexts } from './texts';

interface GroupChipsProps {
  groups: MenuGroup[];
  /** Undefined is the whole menu. */
  chosen: MenuGroup | undefined;
  onChoose: (name: MenuGroup['name'] | undefined) => void;
}

/** One line on a phone. With more room they wrap, and scroll before they crowd the grid out. */
export function GroupChips({ groups, chosen, onChoose }: GroupChipsProps): ReactNode {
  const t = useTexts(menuTexts);
  const words = useWords();
  const phone = useLayout() === 'phone';
  const keysToSearch = useKeysToSearch();
  return (
    <ScrollView
      horizontal={phone}
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
    >
      <Row role="group" aria-label={t.groups} wrap={!phone}>
        {[undefined, ...groups].map((group, index) => (
          <Chip
            key={index}
            {...keysToSearch}
            label={group ? (group.name ?? t.ungrouped) : words.all}
            selected={group === chosen}
            aria-pressed={group === chosen}
            onPress={() => onChoose(group?.name)}
          />
        ))}
      </Row>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // Half a line shows that there are more.
  scroller: { flex: 1, maxHeight: 3.5 * (sizes.target + space.sm) },
});
