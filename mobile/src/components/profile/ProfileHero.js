import { View } from 'react-native';
import { answerRateOf, industriesOf, Portrait, Status } from '@/components/expert/ExpertFacts';
import { Badge, Card, Divider, Icon, Row, Stack, Text } from '@/components/ui';
import { useNow } from '@/hooks/useNow';
import { formatInstant, plural } from '@/services/format';
import { makeStyles, radius, space } from '@/theme';

const CLOCK_TICK_MS = 20_000;

/** Who the expert is, with three figures. `expert` may still be only a card. */
export function ProfileHero({ expert }) {
  const styles = useStyles();
  const now = useNow(CLOCK_TICK_MS);
  const { avgRating, reviewCount, timezone } = expert;
  return (
    <Card style={styles.card}>
      <View style={styles.banner} />
      <View style={styles.ring}>
        <Portrait expert={expert} size={88} />
      </View>
      <Stack gap="xs" align="center">
        <Text variant="title" level={2} align="center">
          {expert.displayName}
        </Text>
        <Text tone="secondary" align="center">
          {expert.headline}
        </Text>
      </Stack>
      <Row wrap justify="center" gap={6}>
        {expert.verified && <Badge tone="success" icon="shield-checkmark" title="Verified" />}
        {expert.industries.length > 0 && <Badge title={industriesOf(expert)} />}
        {expert.sample && <Badge title="Sample" />}
      </Row>
      <Status expert={expert} />
      <Divider />
      <Row align="start" style={styles.figures}>
        <Figure
          icon="star"
          value={avgRating?.toFixed(1) ?? 'New'}
          label={reviewCount > 0 ? plural(reviewCount, 'review') : 'No reviews yet'}
        />
        <Figure icon="call" value={answerRateOf(expert)} label="Calls answered" />
        <Figure
          icon="time"
          value={timezone ? formatInstant(now, 'time', timezone) : '–'}
          label="Local time"
        />
      </Row>
    </Card>
  );
}

function Figure({ icon, value, label }) {
  return (
    <Stack accessible gap={2} align="center" grow>
      <Icon name={icon} size={16} color="primary" />
      <Text variant="subheading" align="center">
        {value}
      </Text>
      <Text variant="caption" tone="muted" align="center">
        {label}
      </Text>
    </Stack>
  );
}

const useStyles = makeStyles((colors) => ({
  card: { alignItems: 'center', overflow: 'hidden', borderRadius: radius.xl },
  banner: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    height: 68,
    backgroundColor: colors.primaryTint,
  },
  ring: {
    marginTop: space.xs,
    padding: space.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.card,
  },
  figures: { alignSelf: 'stretch' },
}));
