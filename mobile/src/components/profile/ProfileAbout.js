import { router } from 'expo-router';
import { languagesOf } from '@/components/expert/ExpertFacts';
import { Card, Chip, DetailRow, Divider, Row, Text } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';

export function ProfileAbout({ profile }) {
  const format = useFormat();
  return (
    <>
      <Card title="About">
        {Boolean(profile.bio) && (
          <>
            <Text written selectable tone="secondary">
              {profile.bio}
            </Text>
            <Divider />
          </>
        )}
        {profile.languages.length > 0 && <DetailRow label="Speaks" value={languagesOf(profile)} />}
        <DetailRow label="Joined" value={format.date(profile.memberSince)} />
      </Card>
      {profile.skills.length > 0 && (
        <Card title="Skills" gap="sm">
          <Row wrap rowGap="none">
            {profile.skills.map((q) => (
              <Chip
                key={q}
                title={q}
                label={`Find experts in ${q}`}
                onPress={() => router.dismissTo({ pathname: '/', params: { q } })}
              />
            ))}
          </Row>
        </Card>
      )}
    </>
  );
}
