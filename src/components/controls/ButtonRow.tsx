import { Children, isValidElement, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Row } from '@/components/layout/Row';

type ButtonRowProps = { isEven?: boolean; children: ReactNode };

/** The last button takes the spare width unless isEven is set. Buttons that do not fit wrap at full width. */
export function ButtonRow({ isEven = false, children }: ButtonRowProps): ReactElement {
  const buttons = Children.toArray(children).filter(isValidElement);

  return (
    <Row isWrapping>
      {buttons.map((button, index) => (
        <View
          key={button.key}
          style={[styles.cell, isEven ? styles.evenCell : index === buttons.length - 1 && styles.lastCell]}
        >
          {button}
        </View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  cell: { flexGrow: 1, maxWidth: '100%' },
  evenCell: { minWidth: '47%' },
  lastCell: { flexGrow: 1000 },
});
