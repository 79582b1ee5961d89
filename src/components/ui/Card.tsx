import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { SHADOWS } from '@/constants/theme';

export function Card({ className = '', ...props }: ViewProps): ReactElement {
  return (
    <View className={`rounded-card bg-surface ${className}`} style={SHADOWS.card} {...props} />
  );
}

export function Divider(): ReactElement {
  return <View className="h-px bg-divider" />;
}

/** A card of rows with dividers between them. */
export function RowGroup({ children }: { children: ReactNode }): ReactElement {
  return (
    <Card className="px-4 py-1">
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
    </Card>
  );
}
