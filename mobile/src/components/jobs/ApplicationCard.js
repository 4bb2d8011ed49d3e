import { router } from 'expo-router';
import { Avatar, Button, Card, Row, Text } from '@/components/ui';

export function ApplicationCard({ application, onAccept }) {
  const { applicant, applicantIsListed, note } = application;
  return (
    <Card>
      <Row gap="md">
        <Avatar person={applicant} />
        <Text variant="strong" grow>
          {applicant.displayName}
        </Text>
      </Row>
      <Text written>{note}</Text>
      <Row justify="end">
        {applicantIsListed && (
          <Button
            small
            variant="secondary"
            title="Profile"
            label={`Profile of ${applicant.displayName}`}
            onPress={() => router.push(`/expert/${applicant.id}`)}
          />
        )}
        <Button small title="Accept" label={`Accept ${applicant.displayName}`} onPress={onAccept} />
      </Row>
    </Card>
  );
}
