import type { Import } from '@einvoice/core/api/import';
import { useState, type ComponentType, type ReactNode } from 'react';
import { Closing } from '../Closing';
import { WithImport } from '../WithImport';
import { AmountsForm } from './AmountsForm';
import { ColumnsForm } from './ColumnsForm';
import type { QuestionProps } from './QuestionScreen';

type Form = ComponentType<QuestionProps>;

/** Keeps to the preview that it opened on, since the server forgets the file as it reads it again. */
function Change({ Form, ...props }: { Form: Form; found: Import }): ReactNode {
  const [found] = useState(props.found);
  if (found.state === 'previewed' && found.file) return <Form found={found} file={found.file} />;
  return <Closing />;
}

const screenFor = (Form: Form) =>
  function ChangeScreen({ route }: { route: { params: { id: string } } }): ReactNode {
    return (
      <WithImport id={route.params.id}>
        {(found) => <Change Form={Form} found={found} />}
      </WithImport>
    );
  };

export const ImportColumnsScreen = screenFor(ColumnsForm);
export const ImportAmountsScreen = screenFor(AmountsForm);
