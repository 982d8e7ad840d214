import type { ComponentProps, ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { Picture } from '../../../components/Picture';
import { Touchable } from '../../../components/Touchable';
import { rowStyles } from './rowStyles';
import { RowTitle } from './RowTitle';

interface Props extends ComponentProps<typeof RowTitle> {
  picture: string;
  onPress: () => void;
  /** Rendered under the title. */
  children: ReactNode;
}

/** A row without controls that opens an item. */
export function LinkRow({ picture, onPress, children, ...title }: Props) {
  return (
    <Touchable onPress={onPress} style={rowStyles.row}>
      <View style={rowStyles.leading}>
        <Picture picture={picture} size={40} />
      </View>
      <View style={rowStyles.textColumn}>
        <RowTitle {...title} />
        {children}
      </View>
      <Icon name="chevron-right" color="hint" />
    </Touchable>
  );
}
