import { View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { Picture } from '../../../components/Picture';
import { Touchable } from '../../../components/Touchable';
import { rowStyles } from './rowStyles';
import { getRowLabel, RowText, type RowTextProps } from './RowText';

/** A row without controls that opens an item. */
export function LinkRow({
  picture,
  onPress,
  ...text
}: RowTextProps & { picture: string; onPress: () => void }) {
  return (
    <Touchable label={getRowLabel(text)} onPress={onPress} style={rowStyles.row}>
      <View style={rowStyles.leading}>
        <Picture picture={picture} size={40} />
      </View>
      <View style={rowStyles.textColumn}>
        <RowText {...text} />
      </View>
      <Icon name="chevron-right" color="hint" />
    </Touchable>
  );
}
