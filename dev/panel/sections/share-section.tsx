import { type ReactElement, type SubmitEvent, useState } from 'react';
import { toPickedFile } from '@/dev/browser/file-picker';
import type { PreviewControls } from '@/dev/preview-controls';
import type { Share } from '@/lib/capture/write-inbox-entry';

function readShare(form: HTMLFormElement): Share {
    const formData = new FormData(form);
    const getText = (name: string): string | undefined => String(formData.get(name)) || undefined;
    const isScreenshot = formData.has('isScreenshot') || undefined;
    // A file input with no selection submits one file without a name.
    const files = (formData.getAll('files') as File[]).filter((file) => file.name !== '');
    return {
        url: getText('url'),
        text: getText('text'),
        subject: getText('subject'),
        files: files.map((file) => ({ ...toPickedFile(file), isScreenshot })),
    };
}

/** Stands in for the system's share sheet. */
export function ShareSection({
    controls,
    onShared,
}: {
    controls: PreviewControls;
    onShared(): void;
}): ReactElement {
    const [refusalReason, setRefusalReason] = useState<string | null>(null);

    async function submitShare(event: SubmitEvent<HTMLFormElement>): Promise<void> {
        event.preventDefault();
        const form = event.currentTarget;
        const result = await controls.sendShare(readShare(form));
        setRefusalReason(result.status === 'refused' ? result.reason : null);
        if (result.status === 'refused') return;
        form.reset();
        onShared();
    }

    return (
        <section>
            <h2>Share sheet</h2>
            <form onSubmit={submitShare}>
                <label className="panel-row">
                    Link <input type="text" name="url" placeholder="https://" />
                </label>
                <label className="panel-row">
                    Text <textarea name="text" rows={2} />
                </label>
                <label className="panel-row">
                    Subject <input type="text" name="subject" />
                </label>
                <label className="panel-row">
                    Files <input type="file" name="files" multiple />
                </label>
                <label className="panel-row">
                    Flag as screenshots <input type="checkbox" name="isScreenshot" />
                </label>
                <button type="submit">Share to Bowerbird</button>
            </form>
            {refusalReason && <p role="alert">This can’t be saved ({refusalReason})</p>}
        </section>
    );
}
