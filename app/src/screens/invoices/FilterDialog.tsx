import type { ReactNode } from 'react';
import { DayDialog } from '../../components/days/DayDialog';
import { useWords } from '../../i18n';
import { useHealth } from '../../queries/health';
import { useTills } from '../../queries/tills';
import { Choices, Dialog, Loaded } from '../../ui';
import { AmountDialog } from './AmountDialog';
import { onDay, queryOf, type Filter, type FilterProps } from './filter';

export interface FilterDialogProps extends FilterProps {
  title: string;
  onClose: () => void;
}

const DIALOGS = { day: DayFilterDialog, amount: AmountDialog, till: TillDialog };

export type FilterName = keyof typeof DIALOGS;

/** The filters that are more than a fixed list. Setting one closes it. */
export function FilterDialog({
  name,
  onFilter,
  ...dialog
}: FilterDialogProps & { name: FilterName }): ReactNode {
  const Named = DIALOGS[name];

  function apply(change: Filter): void {
    dialog.onClose();
    onFilter(change);
  }

  return <Named {...dialog} onFilter={apply} />;
}

function DayFilterDialog({ filter, onFilter, ...dialog }: FilterDialogProps): ReactNode {
  const choose = (day?: string): void => onFilter(onDay(day));
  return <DayDialog {...dialog} value={filter.from} onChoose={choose} onClear={choose} />;
}

function TillDialog({ filter, onFilter, ...dialog }: FilterDialogProps): ReactNode {
  const words = useWords();
  const tills = useTills(queryOf(filter, useHealth().currentPeriod).period);
  return (
    <Dialog {...dialog} closeOnBackdrop>
      <Loaded query={tills}>
        {(names) => (
          <Choices
            label={dialog.title}
            options={[undefined, ...names].map((value) => ({ value, label: value ?? words.all }))}
            value={filter.issuedBy}
            onChange={(issuedBy) => onFilter({ issuedBy })}
          />
        )}
      </Loaded>
    </Dialog>
  );
}
