import { useLocalSearchParams } from 'expo-router';
import { ProfileScreen } from '@/components/profile/ProfileScreen';

export default function ExpertProfile() {
  const { id } = useLocalSearchParams();
  return <ProfileScreen key={id} id={id} />;
}
