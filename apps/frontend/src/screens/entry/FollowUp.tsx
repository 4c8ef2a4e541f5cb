import type { Entry } from '@desktide/shared/schemas/records';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Divider } from '../../components/Card';
import { CheckIcon, PencilIcon, RefreshCwIcon } from '../../components/icons';
import { Stack, Wrap } from '../../components/layout';
import { Text } from '../../components/Text';
import { TriedSheet } from '../../components/TriedSheet';
import { useAction } from '../../hooks/useAction';
import { useApp, useJournal } from '../../hooks/useApp';
import { useDayName } from '../../hooks/useFormats';
import { dotted } from '../../i18n/entryWords';

/** What became of a takeaway, and the ways to change that. */
export function FollowUp({ reflection }: { reflection: Entry }): ReactNode {
  const { t } = useTranslation();
  const { entries } = useJournal();
  const dayName = useDayName();
  const [telling, setTelling] = useState(false);
  const { toasts } = useApp();
  const reopen = useAction(
    async () => {
      await entries.followUp(reflection.id, 'not-yet');
      toasts.show(t('takeaway.thanks.not-yet'));
    },
    { toast: true },
  );
  const { followUp } = reflection;
  const tried = followUp?.answer === 'tried';
  const closed = followUp !== undefined && followUp.answer !== 'not-yet';

  return (
    <>
      <Divider />
      <Stack gap="xs">
        {closed && (
          <Text size="small" quiet>
            {dotted(t(tried ? 'takeaway.wasTried' : 'takeaway.wasLetGo'), dayName(followUp.on))}
          </Text>
        )}
        {followUp?.note ? <Text selectable>{followUp.note}</Text> : null}
        <Wrap apart gap="none">
          <Button
            look="link"
            icon={tried ? PencilIcon : CheckIcon}
            label={t(tried ? 'takeaway.howItWent' : 'takeaway.markTried')}
            onPress={() => setTelling(true)}
          />
          {closed && (
            <Button look="link" icon={RefreshCwIcon} label={t('takeaway.reopen')} onPress={reopen.run} />
          )}
        </Wrap>
      </Stack>
      {telling && <TriedSheet reflection={reflection} onClose={() => setTelling(false)} />}
    </>
  );
}
