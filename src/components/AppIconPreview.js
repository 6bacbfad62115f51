import { Image } from 'react-native';

import defaultIcon from '../../assets/icons/default-preview.png';
import greenIcon from '../../assets/icons/green-preview.png';
import indoorIcon from '../../assets/icons/indoor-preview.png';
import nightIcon from '../../assets/icons/night-preview.png';

const ICON_IMAGES = {
  default: defaultIcon,
  green: greenIcon,
  indoor: indoorIcon,
  night: nightIcon,
};

export function AppIconPreview({ iconName, size }) {
  return (
    <Image
      aria-hidden
      source={ICON_IMAGES[iconName]}
      style={{ width: size, height: size, borderRadius: size * 0.23 }}
    />
  );
}
