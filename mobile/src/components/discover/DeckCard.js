import { useWindowDimensions, View } from 'react-native';
import { ContactButton, NameAndPrice, openProfile, Skills } from '@/components/expert/ExpertCard';
import { Portrait, Status, TenMinutePrice } from '@/components/expert/ExpertFacts';
import { Marked } from '@/components/expert/Marked';
import { Button, Card, Divider, Row, Stack } from '@/components/ui';
import { useLiveExpert } from '@/hooks/useExpert';
import { makeStyles, radius, shadow, space } from '@/theme';

const SHORT_SCREEN = 800;

/** One expert, large. Its face is not a button, so that a drag never opens the profile. */
export function DeckCard({ expert: listed }) {
  const styles = useStyles();
  const expert = useLiveExpert(listed);
  const { height } = useWindowDimensions();
  const words = expert.match?.words;
  return (
    <Card gap="none" style={styles.card}>
      <View style={styles.banner}>
        <Portrait expert={expert} size={height < SHORT_SCREEN ? 72 : 148} style={styles.portrait} />
      </View>
      <Stack gap={10} padding="lg">
        <Row>
          <NameAndPrice expert={expert} variant="heading" level={2} />
        </Row>
        <Marked words={words} numberOfLines={2}>
          {expert.headline}
        </Marked>
        <Skills expert={expert} />
        <Divider />
        <Row justify="between" wrap>
          <Status expert={expert} />
          <TenMinutePrice rateCents={expert.rateCents} />
        </Row>
        <Row>
          <Button
            small
            grow
            variant="soft"
            title="View profile"
            onPress={() => openProfile(expert)}
          />
          <ContactButton grow expert={expert} />
        </Row>
      </Stack>
    </Card>
  );
}

const useStyles = makeStyles((colors) => ({
  card: { flexGrow: 1, padding: 0, borderRadius: radius.xl, boxShadow: shadow.raised },
  banner: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: space.md,
    pointerEvents: 'none',
    borderTopLeftRadius: radius.xl - 1,
    borderTopRightRadius: radius.xl - 1,
    backgroundColor: colors.primaryTint,
  },
  portrait: { backgroundColor: colors.card },
}));
