import { Stack } from 'expo-router';
import { backgroundTasks } from '@/components/shell/backgroundTasks';
import { guardScreen } from '@/components/shell/CrashScreen';
import { stackOptions } from '@/components/shell/ScreenSlot';
import { MembersOnly } from '@/components/auth/MembersOnly';

export default function MemberLayout() {
  return (
    <MembersOnly>
      <Stack screenOptions={stackOptions} screenLayout={guardScreen} />
      {backgroundTasks.map(({ name, Task }) => (
        <Task key={name} />
      ))}
    </MembersOnly>
  );
}
