import { Stack } from 'expo-router';
import { backgroundTasks } from '@/components/shell/backgroundTasks';
import { guardScreen } from '@/components/shell/CrashScreen';
import { MembersOnly } from '@/components/auth/MembersOnly';

export default function MemberLayout() {
  return (
    <MembersOnly>
      <Stack screenOptions={{ headerShown: false }} screenLayout={guardScreen} />
      {backgroundTasks.map(({ name, Task }) => (
        <Task key={name} />
      ))}
    </MembersOnly>
  );
}
