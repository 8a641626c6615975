import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '@/components/ui/icon-button';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { useScreenMargin } from '@/hooks/use-window-size';
import { LabelDialogs } from '@/lib/topics/components/label-dialogs';
import { LabelList } from '@/lib/topics/components/label-list';
import { useLabelEditor } from '@/lib/topics/hooks/use-label-editor';
import { useLabels } from '@/lib/topics/hooks/use-labels';
import type { LabelType } from '@/lib/topics/labels';

const LABEL_TYPES: LabelType[] = ['topic', 'tag'];

export function TopicsScreen(): ReactElement {
    const { t } = useTranslation('topics');
    const paddingHorizontal = useScreenMargin();
    const [type, setType] = useState<LabelType>('topic');
    const labels = useLabels(type);
    const editor = useLabelEditor();

    return (
        <Screen>
            <ScreenHeader title={t(`${type}.tab`)}>
                {type === 'topic' && (
                    <IconButton
                        icon={Plus}
                        variant="primary"
                        label={t('create.title')}
                        onPress={() => editor.openStep({ name: 'create' })}
                    />
                )}
            </ScreenHeader>
            <View className="w-full max-w-[465px] pb-1.5" style={{ paddingHorizontal }}>
                <SegmentedControl<LabelType>
                    segments={LABEL_TYPES.map((value) => ({ value, label: t(`${value}.tab`) }))}
                    value={type}
                    onValueChange={setType}
                />
            </View>
            <LabelList key={type} type={type} labels={labels} editor={editor} />
            <LabelDialogs type={type} labels={labels ?? []} editor={editor} />
        </Screen>
    );
}
