import { Image, StyleSheet, View } from 'react-native';
import porridgeImage from '../../../assets/images/berry-porridge.webp';
import tofuBowlImage from '../../../assets/images/tofu-bowl.webp';
import saladImage from '../../../assets/images/village-salad.webp';

export function PaywallBanner() {
  return (
    <View aria-hidden style={styles.banner}>
      <Image source={saladImage} style={styles.image} />
      <Image source={tofuBowlImage} style={styles.image} />
      <Image source={porridgeImage} style={styles.image} />
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { flexDirection: 'row' },
  image: { width: '33.34%', height: 160 },
});
