import type { ReactNode } from 'react';
import type { ScreenProps } from '../../navigation/routes';
import { AllowanceDetail } from './AllowanceDetail';

export function AllowanceScreen({ route }: ScreenProps<'Allowance'>): ReactNode {
  return <AllowanceDetail key={route.params.id} id={route.params.id} />;
}
