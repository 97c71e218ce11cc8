import type { Branch, Track } from '@einvoice/core/api/track';
import { useState, type ReactNode } from 'react';
import { useTexts } from '../../../i18n';
import { useAssignBooklets } from '../../../queries/tracks';
import { Select, toast } from '../../../ui';
import { BookletsDialog } from './BookletsDialog';
import { branchTexts } from './texts';

interface AssignDialogProps {
  track: Track;
  branches: Branch[];
  onClose: () => void;
}

export function AssignDialog({ track, branches, onClose }: AssignDialogProps): ReactNode {
  const t = useTexts(branchTexts);
  const [sellerTaxId, setSellerTaxId] = useState(
    branches.length === 1 ? branches[0]?.taxId : undefined,
  );
  const { run, busy, error } = useAssignBooklets(track.id, () => {
    toast(t.assigned);
    onClose();
  });
  return (
    <BookletsDialog
      {...{ track, busy, error, onClose }}
      title={t.assign}
      text={t.assignText}
      confirmLabel={t.confirmAssign}
      onConfirm={sellerTaxId ? (booklets) => run({ sellerTaxId, booklets }) : undefined}
    >
      <Select
        label={t.branch}
        options={branches.map(({ taxId, name }) => ({ value: taxId, label: `${name} ${taxId}` }))}
        value={sellerTaxId}
        onChange={setSellerTaxId}
      />
    </BookletsDialog>
  );
}
