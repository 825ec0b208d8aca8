import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { formatNickname } from '../../../components/together/authorFormatting';
import { ConfirmSheet, MenuSheet } from '../../../components/ui';
import { showToast } from '../../../services/toast.service';
import { ContentReportSheet } from './ContentReportSheet';
import { useContentActions } from './useContentActions';

/** The menu of one post or comment, and the sheets that its items open. */
export function ContentMenu({ targetType, content, isOpen, onClose }) {
    const { t } = useTranslation('together');
    const navigation = useNavigation();
    const [openSheetName, setOpenSheetName] = useState(null);
    const reference = { targetType, targetId: content.id };
    const actions = useContentActions(reference, content);
    const nickname = formatNickname(content.author);
    const closeSheet = () => setOpenSheetName(null);

    async function runAction({ name, sendRequest }) {
        await sendRequest().unwrap();
        showToast(t(`menu.${name}.done`));
        // Deleting a post or blocking its author leaves nothing to show.
        if (targetType === 'post' && navigation.isFocused()) {
            navigation.goBack();
        }
    }

    return (
        <>
            <MenuSheet
                isOpen={isOpen}
                title={t(`menu.titles.${targetType}`, { nickname })}
                items={actions.map(({ name, icon, onPress, sendRequest }) => ({
                    label: t(`menu.${name}.label`),
                    icon,
                    tone: sendRequest ? 'critical' : undefined,
                    onPress: onPress ?? (() => setOpenSheetName(name)),
                }))}
                onClose={onClose}
            />
            <ContentReportSheet
                reference={reference}
                isOpen={openSheetName === 'report'}
                onClose={closeSheet}
            />
            {actions
                .filter(action => action.sendRequest)
                .map(action => (
                    <ConfirmSheet
                        key={action.name}
                        isOpen={openSheetName === action.name}
                        title={t(`menu.${action.name}.title`, { nickname })}
                        description={t(`menu.${action.name}.description`)}
                        confirmLabel={t(`menu.${action.name}.confirm`)}
                        isDestructive
                        onConfirm={() => runAction(action)}
                        onClose={closeSheet}
                    />
                ))}
        </>
    );
}
