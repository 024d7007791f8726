import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { SupportTicket } from '@domain/support/tickets';
import { ErrorNotice, Notice, QueryView } from '@/components/feedback';
import {
  BackHeader,
  Card,
  Column,
  Row,
  Screen,
  ScrollBody,
} from '@/components/layout';
import { ReplyForm } from '@/components/support/ReplyForm';
import { Diagnostics, Screenshot } from '@/components/support/TicketDetails';
import { AppText, Badge, Caption, TextLink } from '@/components/ui';
import { useThread } from '@/hooks/useInbox';
import { formatDayAndTime } from '@/i18n/formatDate';
import { createStylesHook, spacing } from '@/theme';
import type { InboxRoutes, ScreenProps } from '@/types/navigation';

const STATUS_TONES = {
  open: 'notice',
  answered: 'brand',
  closed: 'quiet',
} as const;

function ThreadMessage({
  author,
  text,
  at,
  isReply,
}: SupportTicket['replies'][number] & { isReply?: boolean }) {
  const styles = useStyles();
  return (
    <Card style={isReply && styles.reply}>
      <Column>
        <AppText variant="label">{author}</AppText>
        <Caption>{formatDayAndTime(at)}</Caption>
      </Column>
      <AppText selectable>{text}</AppText>
    </Card>
  );
}

export function TicketThreadScreen({
  route,
}: ScreenProps<InboxRoutes, 'TicketThread'>) {
  const { t } = useTranslation();
  const {
    ticket: query,
    screenshot,
    reply,
    statusChange,
  } = useThread(route.params.id);
  return (
    <Screen>
      <BackHeader title={t('support.ticket')} />
      <QueryView query={query}>
        {ticket => {
          const isClosed = ticket.status === 'closed';
          return (
            <ScrollBody>
              <Row wrap spread>
                <Badge
                  tone={STATUS_TONES[ticket.status]}
                  label={t(`support.statuses.${ticket.status}`)}
                />
                <TextLink
                  label={isClosed ? t('support.reopen') : t('support.close')}
                  disabled={statusChange.isPending}
                  onPress={() =>
                    statusChange.mutate(isClosed ? 'open' : 'closed')
                  }
                />
              </Row>
              <ThreadMessage
                author={ticket.email ?? t('support.guest')}
                text={ticket.message}
                at={ticket.createdAt}
              />
              <Diagnostics
                title={t('support.diagnosticsTitle')}
                values={ticket}
              />
              {screenshot.data && (
                <Screenshot uri={screenshot.data.image} height={460} />
              )}
              <ErrorNotice
                error={screenshot.error}
                onRetry={screenshot.refetch}
              />
              {ticket.replies.map(message => (
                <ThreadMessage key={message.at} isReply {...message} />
              ))}
              {ticket.email ? (
                <ReplyForm ticketId={ticket.id} reply={reply} />
              ) : (
                <Notice message={t('errors.codes.no_address')} />
              )}
            </ScrollBody>
          );
        }}
      </QueryView>
    </Screen>
  );
}

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    reply: {
      marginLeft: spacing.xl,
      borderColor: colors.brandTint,
      backgroundColor: colors.brandTint,
    },
  }),
);
