import { router } from 'expo-router';
import { Box, Button, Card, Row, Stack, Touchable } from '@/components/ui';
import { useAvailabilityAlert, useLiveExpert } from '@/hooks/useExpert';
import { openQuote } from '@/stores/discover';
import { makeStyles, radius, space } from '@/theme';
import {
  bylineOf,
  Portrait,
  Price,
  Rating,
  ShortlistButton,
  Status,
  TenMinutePrice,
} from './ExpertFacts';
import { Marked } from './Marked';

const SKILLS_SHOWN = 3;

export const openProfile = (expert) => router.push(`/expert/${expert.id}`);

/**
 * An expert in a list, kept live. `preview` draws the given values as they are, with no actions,
 * for an earner's own card. `action` replaces the button at the bottom right.
 */
export function ExpertCard({ preview, ...props }) {
  return preview ? <CardLayout {...props} /> : <LiveCard {...props} />;
}

function LiveCard({ expert: listed, action }) {
  const expert = useLiveExpert(listed);
  return (
    <CardLayout expert={expert} onOpen={() => openProfile(expert)}>
      <ShortlistButton expert={listed} />
      {action ?? <ContactButton expert={expert} />}
    </CardLayout>
  );
}

/** The best next step: call now, else book, else wait to be told. */
export function ContactButton({ expert, ...props }) {
  const { id, displayName, status, nextBookableAt } = expert;
  if (expert.unlisted) return null;
  if (status === 'available' || status === null) {
    const label = `Call ${displayName}`;
    return (
      <Button
        small
        icon="call"
        variant={status ? 'primary' : 'secondary'}
        title="Call"
        label={label}
        onPress={() => openQuote(id)}
        {...props}
      />
    );
  }
  if (!nextBookableAt) return <NotifyButton expert={expert} {...props} />;
  return (
    <Button
      small
      variant="secondary"
      title="Book"
      label={`Book ${displayName}`}
      onPress={() => router.push(`/book/${id}`)}
      {...props}
    />
  );
}

function NotifyButton({ expert, ...props }) {
  const { isSet, toggle } = useAvailabilityAlert(expert);
  const title = isSet ? 'Alert on' : 'Notify me';
  return (
    <Button
      small
      variant={isSet ? 'selected' : 'secondary'}
      title={title}
      label={`${title}: ${expert.displayName}`}
      onPress={toggle}
      {...props}
    />
  );
}

/** Where a match was found, unless that is only skills which the card shows anyway. */
function snippetOf({ match, skills }) {
  const parts = match?.snippet?.split(' · ') ?? [];
  return parts.some((part) => !skills.includes(part)) ? match.snippet : null;
}

function CardLayout({ expert, onOpen, children }) {
  const styles = useStyles();
  const Body = onOpen ? Touchable : Box;
  const words = expert.match?.words;
  const snippet = snippetOf(expert);
  return (
    <Card testID="expert-card" gap="none" style={styles.card}>
      <Body onPress={onOpen} style={styles.body}>
        <Row gap="md">
          <Portrait expert={expert} size={52} />
          <NameAndPrice expert={expert} variant="subheading" />
        </Row>
        {Boolean(expert.headline) && (
          <Marked words={words} numberOfLines={2}>
            {expert.headline}
          </Marked>
        )}
        {snippet && (
          <Marked words={words} variant="small" tone="secondary" numberOfLines={2}>
            {snippet}
          </Marked>
        )}
        <Skills expert={expert} />
      </Body>
      <Row gap="xs" style={styles.footer}>
        <Stack gap={1} grow>
          <Status expert={expert} />
          <TenMinutePrice rateCents={expert.rateCents} />
        </Stack>
        {children}
      </Row>
    </Card>
  );
}

/** The name over the rating, then the rate. It goes in a Row; other props are for the name's Text. */
export function NameAndPrice({ expert, ...props }) {
  const words = expert.match?.words;
  return (
    <>
      <Stack gap={2} grow>
        <Marked words={words} numberOfLines={2} {...props}>
          {expert.displayName}
        </Marked>
        <Rating expert={expert} words={words}>
          {bylineOf(expert)}
        </Rating>
      </Stack>
      <Price rateCents={expert.rateCents} />
    </>
  );
}

export function Skills({ expert }) {
  const styles = useStyles();
  if (expert.skills.length === 0) return null;
  return (
    <Row gap={6} wrap>
      {expert.skills.slice(0, SKILLS_SHOWN).map((skill, index) => (
        <Marked
          key={index}
          words={expert.match?.words}
          variant="caption"
          tone="secondary"
          numberOfLines={1}
          style={styles.tag}
        >
          {skill}
        </Marked>
      ))}
    </Row>
  );
}

const useStyles = makeStyles((colors) => ({
  card: { flexGrow: 1, padding: 0 },
  body: {
    flexGrow: 1,
    gap: 10,
    padding: space.lg,
    paddingBottom: space.md,
    borderRadius: radius.lg,
  },
  footer: {
    minHeight: 64,
    marginHorizontal: space.lg,
    paddingVertical: 10,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
  tag: {
    maxWidth: '100%',
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    overflow: 'hidden',
    borderRadius: radius.sm,
    backgroundColor: colors.field,
  },
}));
