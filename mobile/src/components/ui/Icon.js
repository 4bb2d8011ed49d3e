import Ionicons from '@expo/vector-icons/Ionicons';
import { useColors } from '@/theme';

/** A decorative Ionicon. `color` is a theme colour's name, or any colour. */
export function Icon({ name, size = 20, color = 'secondaryText', style }) {
  const colors = useColors();
  return (
    <Ionicons aria-hidden name={name} size={size} color={colors[color] ?? color} style={style} />
  );
}
