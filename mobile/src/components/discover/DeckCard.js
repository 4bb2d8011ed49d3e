import clamp from 'lodash/clamp';
import { View } from 'react-native';
import { ContactButton, NameAndPrice, openProfile, Skills } from '@/components/expert/ExpertCard';
import { Portrait, Status, TenMinutePrice } from '@/components/expert/ExpertFacts';
import { Marked } from '@/components/expert/Marked';
import { Button, Card, Divider, Row, Stack } from '@/components/ui';
import { useLiveExpert } from '@/hooks/useExpert';
import { makeStyles, radius, shadow, space } from '@/theme';

const SMALLEST_PORTRAIT = 56;
const LARGEST_PORTRAIT = 148;

/**
 * One expert, large. Its face is not a button, so that a drag never opens the profile. The portrait
 * takes the height that is left, which the deck remembers from card to card.
 */
export function DeckCard({ expert: listed, portraitRoom, onPortraitRoom }) {
  const styles = useStyles();
  const expert = useLiveExpert(listed);
  const size = clamp(portraitRoom - 2 * space.md, SMALLEST_PORTRAIT, LARGEST_PORTRAIT);
  const words = expert.match?.words;
  return (
    <Card gap="none" style={styles.card}>
      <View
        style={styles.banner}
        onLayout={({ nativeEvent }) => onPortraitRoom(nativeEvent.layout.height)}
      >
        <View style={styles.centred}>
          <Portrait expert={expert} size={size} style={styles.portrait} />
        </View>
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
    minHeight: SMALLEST_PORTRAIT + 2 * space.sm,
    pointerEvents: 'none',
    borderTopLeftRadius: radius.xl - 1,
    borderTopRightRadius: radius.xl - 1,
    backgroundColor: colors.primaryTint,
  },
  centred: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
  portrait: { backgroundColor: colors.card },
}));
