import type { LegendListRef } from '@legendapp/list/react-native';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { Figure, ListRow, PagedList, Row, Rule, Text } from '../../ui';
import { EmptyMenu } from './EmptyMenu';
import { MoveBar } from './MoveBar';

interface OrderedListProps<Item> {
  items: Item[];
  describe: (item: Item) => { key: string; label: string; detail: string };
  onChange: (items: Item[]) => void;
}

/** One row is chosen, and moved by buttons that stay put. Unlike dragging, that suits a keyboard and a long list. */
export function OrderedList<Item>({
  items,
  describe,
  onChange,
}: OrderedListProps<Item>): ReactNode {
  const list = useRef<LegendListRef>(null);
  const [chosen, setChosen] = useState<number | null>(null);

  useEffect(() => {
    if (chosen !== null) void list.current?.scrollIndexIntoView({ index: chosen, animated: false });
  }, [chosen]);

  function move(from: number, to: number): void {
    const moved = [...items];
    moved.splice(to, 0, ...moved.splice(from, 1));
    onChange(moved);
    setChosen(to);
  }

  const rows = items.map((item, index) => ({ ...describe(item), index }));
  return (
    <>
      <PagedList
        ref={list}
        query={{ data: rows, error: null, refetch: async () => {} }}
        keyOf={({ key }) => key}
        renderItem={({ label, detail, index }) => (
          <ListRow selected={index === chosen} onPress={() => setChosen(index)}>
            <Row gap="md">
              <Figure color="faded" style={{ flexShrink: 0 }}>
                {index + 1}
              </Figure>
              <Text bold={index === chosen} style={{ flex: 1 }}>
                {label}
              </Text>
              <Text size="caption" color="faded">
                {detail}
              </Text>
            </Row>
          </ListRow>
        )}
        empty={<EmptyMenu />}
      />
      <Rule heavy />
      <MoveBar at={chosen} count={items.length} onMove={move} />
    </>
  );
}
