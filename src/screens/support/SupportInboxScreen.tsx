import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  TICKET_STATUSES,
  type SupportTicket,
  type TicketStatus,
} from '@domain/support/tickets';
import { QueryView, StateView } from '@/components/feedback';
import {
  BackHeader,
  Card,
  CardList,
  Column,
  Screen,
} from '@/components/layout';
import {
  AppText,
  Caption,
  IconButton,
  SegmentTabs,
  Touchable,
} from '@/components/ui';
import { useInbox } from '@/hooks/useInbox';
import { formatDayAndTime } from '@/i18n/formatDate';
import { joinParts } from '@/i18n/formatText';
import type { InboxRoutes, ScreenProps } from '@/types/navigation';

function TicketCard({
  ticket,
  onPress,
}: {
  ticket: SupportTicket;
  onPress: () => void;
}) {
  const { t } = useTranslation();
  const count = ticket.replies.length;
  return (
    <Touchable onPress={onPress}>
      <Card>
        <Column gap="xs">
          <AppText variant="label" numberOfLines={1}>
            {ticket.email ?? t('support.guest')}
          </AppText>
          <AppText variant="secondary" numberOfLines={2}>
            {ticket.message}
          </AppText>
          <Caption>
            {joinParts([
              formatDayAndTime(ticket.createdAt),
              ticket.screen,
              count > 0 && t('support.replyCount', { count }),
            ])}
          </Caption>
        </Column>
      </Card>
    </Touchable>
  );
}

export function SupportInboxScreen({
  navigation,
}: ScreenProps<InboxRoutes, 'SupportInbox'>) {
  const { t } = useTranslation();
  const [status, setStatus] = useState<TicketStatus>('open');
  const query = useInbox(status);
  return (
    <Screen>
      <BackHeader title={t('support.inbox')}>
        <IconButton
          icon="refresh-cw"
          size={20}
          label={t('common.refresh')}
          disabled={query.isFetching}
          onPress={query.refetch}
        />
      </BackHeader>
      <SegmentTabs
        options={TICKET_STATUSES}
        value={status}
        getLabel={name => t(`support.statuses.${name}`)}
        onChange={setStatus}
      />
      <QueryView query={query}>
        {({ items }) => (
          <CardList
            key={status}
            data={items}
            renderItem={({ item }) => (
              <TicketCard
                ticket={item}
                onPress={() =>
                  navigation.navigate('TicketThread', { id: item.id })
                }
              />
            )}
            ListEmptyComponent={
              <StateView
                icon="inbox"
                title={t('support.emptyTitle')}
                message={t('support.emptyDetail')}
              />
            }
            {...query.listProps}
          />
        )}
      </QueryView>
    </Screen>
  );
}
