import { Column, IconCircle, Row, Screen, ScrollContent, Text } from '@/components/common';
import { IntroCard } from '@/components/trust/IntroCard';
import { PRIVACY_NOTICE } from '@/components/trust/privacyNotice';
import lockedIllustration from '@assets/illustrations/locked.webp';

export function PrivacyNoticeScreen() {
  return (
    <Screen title="Privacy notice">
      <ScrollContent>
        <Column gap="xl">
          <IntroCard
            illustration={lockedIllustration}
            title="Your photos stay yours"
            message="Here's what Twirl knows about you, and how you stay in control of it."
          />
          {PRIVACY_NOTICE.map(({ icon, title, paragraphs }) => (
            <Column key={title} gap="sm">
              <Row gap="md">
                <IconCircle icon={icon} size={40} fill="accentSubtle" />
                <Column flex={1}>
                  <Text role="heading" variant="subheading">
                    {title}
                  </Text>
                </Column>
              </Row>
              {paragraphs.map((paragraph) => (
                <Text key={paragraph} variant="secondary" color="textSecondary">
                  {paragraph}
                </Text>
              ))}
            </Column>
          ))}
        </Column>
      </ScrollContent>
    </Screen>
  );
}
