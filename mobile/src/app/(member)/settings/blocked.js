import { Avatar, Button, Card, ErrorNotice, ListRow, PagedList, Screen } from '@/components/ui';
import { useSetBlocked } from '@/hooks/useBlocking';
import { usePagedQuery } from '@/hooks/usePagedQuery';

const EMPTY = {
  icon: 'ban-outline',
  title: 'Nobody is blocked',
  message: 'You can block a member from their profile or your chat with them.',
};

export default function Blocked() {
  const blocked = usePagedQuery({ path: '/blocks' });
  const change = useSetBlocked();
  return (
    <Screen title="Blocked members" scroll={false}>
      <PagedList
        query={blocked}
        empty={EMPTY}
        header={change.error && <ErrorNotice error={change.error} />}
        renderItem={(member) => (
          <Card>
            <ListRow
              leading={<Avatar person={member} size={40} />}
              title={member.displayName}
              trailing={
                <Button
                  small
                  variant="secondary"
                  title="Unblock"
                  label={`Unblock ${member.displayName}`}
                  onPress={() => change.mutate({ memberId: member.id, blocked: false })}
                />
              }
            />
          </Card>
        )}
      />
    </Screen>
  );
}
