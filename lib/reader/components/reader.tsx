import { type Atom, atom, useAtomValue, useSetAtom } from 'jotai';
import ALargeSmall from 'lucide-react-native/icons/a-large-small';
import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/ui/icon-button';
import { ProgressBar } from '@/components/ui/progress-bar';
import { ScreenHeader } from '@/components/ui/screen-header';
import { useArchiveAction } from '@/lib/reader/hooks/use-archive-action';
import { useFullText } from '@/lib/reader/hooks/use-full-text';
import { useReaderRows } from '@/lib/reader/hooks/use-reader-rows';
import { getReaderTypography, type ReaderAppearance } from '@/lib/reader/reader-appearance';
import type { Item } from '@/stores/db/item-types';
import { AppearanceSheet } from './appearance-sheet';
import { Article } from './article';
import { MissingText } from './missing-text';

/** It reads an atom, so that scrolling renders nothing else. */
function ReadingProgress({ progressAtom }: { progressAtom: Atom<number> }): ReactElement {
    const { t } = useTranslation('reader');
    const progress = useAtomValue(progressAtom);
    return (
        <ProgressBar
            progress={progress}
            label={t('progress')}
            className="-mt-1.5 h-0.5 rounded-none bg-transparent"
        />
    );
}

interface ReaderProps {
    item: Item;
    appearance: ReaderAppearance;
    onAppearanceChange(appearance: ReaderAppearance): void;
}

export function Reader({ item, appearance, onAppearanceChange }: ReaderProps): ReactElement {
    const { t } = useTranslation('reader');
    const [isSheetOpen, setIsSheetOpen] = useState(false);
    const [progressAtom] = useState(() => atom(0));
    const setProgress = useSetAtom(progressAtom);
    const typography = useMemo(() => getReaderTypography(appearance), [appearance]);
    const archiveAction = useArchiveAction(item);
    const textLoad = useFullText(item.id);
    const rows = useReaderRows(item);

    return (
        <>
            <ScreenHeader variant="back">
                <IconButton
                    icon={ALargeSmall}
                    label={t('actions.appearance')}
                    onPress={() => setIsSheetOpen(true)}
                />
                <IconButton {...archiveAction} />
            </ScreenHeader>
            <ReadingProgress progressAtom={progressAtom} />
            {rows?.length === 0 && (
                <MissingText item={item} typography={typography} {...textLoad} />
            )}
            {rows !== undefined && rows.length > 0 && (
                <Article
                    item={item}
                    rows={rows}
                    status={textLoad.status}
                    typography={typography}
                    onProgressChange={setProgress}
                />
            )}
            <AppearanceSheet
                isOpen={isSheetOpen}
                onClose={() => setIsSheetOpen(false)}
                appearance={appearance}
                onChange={onAppearanceChange}
            />
        </>
    );
}
