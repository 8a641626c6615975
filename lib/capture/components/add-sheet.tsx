import { useAtom } from 'jotai';
import Check from 'lucide-react-native/icons/check';
import Clipboard from 'lucide-react-native/icons/clipboard';
import Images from 'lucide-react-native/icons/images';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { playSuccessHaptic } from '@/components/ui/haptics';
import { Sheet } from '@/components/ui/sheet';
import { TextField } from '@/components/ui/text-field';
import { useAction } from '@/hooks/use-action';
import { useServices } from '@/hooks/use-services';
import { useToast } from '@/hooks/use-toast';
import { useAddSheet } from '@/lib/capture/hooks/use-add-sheet';
import { useInboxImporter } from '@/lib/capture/hooks/use-inbox-importer';
import {
    draftErrorAtom,
    draftTextAtom,
    isAddSheetOpenAtom,
} from '@/lib/capture/stores/add-sheet-atoms';
import type { Share } from '@/lib/capture/write-inbox-entry';

interface AddSheetProps {
    onSaved(): void;
}

function AddForm({ onSaved }: AddSheetProps): ReactElement {
    const { t } = useTranslation(['library', 'capture', 'common']);
    const { filePicker } = useServices();
    const importer = useInboxImporter();
    const runAction = useAction();
    const showToast = useToast();
    const { pasteIntoDraft } = useAddSheet();
    const [text, setText] = useAtom(draftTextAtom);
    const [errorMessage, setErrorMessage] = useAtom(draftErrorAtom);
    const [savingSource, setSavingSource] = useState<'text' | 'files' | null>(null);

    /** Resolves to whether `share` is in the library. */
    async function saveShare(share: Share): Promise<boolean> {
        setErrorMessage(undefined);
        setSavingSource(share.files ? 'files' : 'text');
        const result = await runAction(() => importer.saveShare(share));
        setSavingSource(null);
        if (!result.isDone) return false;
        if (result.value.status === 'refused') {
            setErrorMessage(t(`capture:refusals.${result.value.reason}`));
            return false;
        }
        playSuccessHaptic();
        showToast({ icon: Check, message: t(`add.${result.value.status}`) });
        onSaved();
        return true;
    }

    async function saveText(): Promise<void> {
        if (text.trim() === '') {
            setErrorMessage(t('add.emptyText'));
        } else if (await saveShare({ text })) {
            setText((currentText) => (currentText === text ? '' : currentText));
        }
    }

    async function savePickedMedia(): Promise<void> {
        const result = await runAction(() => filePicker.pickMedia());
        if (result.isDone && result.value.length > 0) await saveShare({ files: result.value });
    }

    return (
        <View className="gap-3">
            <TextField
                multiline
                autoFocus
                isLabelHidden
                label={t('add.label')}
                placeholder={t('add.placeholder')}
                value={text}
                errorMessage={errorMessage}
                onChangeText={(newText) => {
                    setText(newText);
                    setErrorMessage(undefined);
                }}
            />
            <View className="flex-row flex-wrap gap-3">
                <Button
                    variant="secondary"
                    icon={Clipboard}
                    label={t('add.paste')}
                    className="grow"
                    onPress={pasteIntoDraft}
                />
                <Button
                    variant="secondary"
                    icon={Images}
                    label={t('add.photos')}
                    isLoading={savingSource === 'files'}
                    disabled={savingSource === 'text'}
                    className="grow"
                    onPress={savePickedMedia}
                />
            </View>
            <Button
                label={t('common:actions.save')}
                isLoading={savingSource === 'text'}
                disabled={savingSource === 'files'}
                onPress={saveText}
            />
        </View>
    );
}

/** Saves a link, a text or photos from inside the app. `useAddSheet` opens it. */
export function AddSheet({ onSaved }: AddSheetProps): ReactElement {
    const { t } = useTranslation('library');
    const [isOpen, setIsOpen] = useAtom(isAddSheetOpenAtom);
    return (
        <Sheet isOpen={isOpen} title={t('add.title')} onClose={() => setIsOpen(false)}>
            <AddForm
                onSaved={() => {
                    setIsOpen(false);
                    onSaved();
                }}
            />
        </Sheet>
    );
}
