import type { AmountPart } from '@einvoice/core/api/order-file';
import { useState, type ReactNode } from 'react';
import { useTexts } from '../../../i18n';
import { Card, FieldNote, formatMoney, Notice, Ruled, SwitchRow, Text } from '../../../ui';
import { QuestionScreen, useAnswering, type QuestionProps } from './QuestionScreen';
import { questionTexts } from './texts';

export function AmountsForm({ file, ...screen }: QuestionProps): ReactNode {
  const t = useTexts(questionTexts);
  const answering = useAnswering(screen.found);
  const before = file.choices.amounts ?? [];
  const [amounts, setAmounts] = useState(before);
  const turn = (part: AmountPart, on: boolean): void =>
    setAmounts(on ? [...amounts, part] : amounts.filter((other) => other !== part));
  return (
    <QuestionScreen
      {...screen}
      title={t.amountsTitle}
      answering={answering}
      unsaved={file.amounts.some(({ part }) => amounts.includes(part) !== before.includes(part))}
      onSubmit={() => answering.run({ amounts })}
    >
      <Card>
        <Ruled>
          <Text>{t.whichAmounts}</Text>
          {file.amounts.map(({ part, sum }) => (
            <SwitchRow
              key={part}
              label={t.switches[part]}
              hint={t.inThisFile(formatMoney(Math.abs(sum)))}
              value={amounts.includes(part)}
              onChange={(on) => turn(part, on)}
            />
          ))}
        </Ruled>
        <Notice text={t.askAccountant} />
        <FieldNote hint={t.remembered} />
      </Card>
    </QuestionScreen>
  );
}
