import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../theme/metrics';
import { Card } from './Card';
import { Divider } from './Divider';
import { SectionHeading } from './SectionHeading';

export function RowGroup({ title, children }: { title?: string; children: ReactNode }) {
  const rows = Children.toArray(children).filter(isValidElement);
  if (rows.length === 0) return null;
  return (
    <View style={styles.group}>
      {title ? <SectionHeading title={title} /> : null}
      <Card padded={false}>
        {rows.map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider inset />}
            {row}
          </Fragment>
        ))}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({ group: { gap: space.sm } });
