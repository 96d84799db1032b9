import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { IconTile } from '@/components/IconTile';
import { Row } from '@/components/layout/Row';
import type { ColorName } from '@/constants/colors';
import type { IconName } from '@/constants/icons';
import { SPACING } from '@/constants/spacing';

export type IconListItem = { icon: IconName; title: string; description: string; color?: ColorName };

type IconListProps = { items: readonly IconListItem[] };

/** Its rows are not touch targets, so their spacing is smaller than that of ListRows. */
export function IconList({ items }: IconListProps): ReactElement {
  return (
    <View style={styles.list}>
      {items.map(({ icon, title, description, color }) => (
        <Row key={title} gap="md" style={styles.item}>
          <IconTile icon={icon} color={color} />
          <View accessible style={styles.text}>
            <AppText variant="bodyStrong">{title}</AppText>
            <AppText variant="caption" color="textSecondary">
              {description}
            </AppText>
          </View>
        </Row>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.md, paddingVertical: SPACING.xs },
  item: { alignItems: 'flex-start' },
  text: { flex: 1 },
});
