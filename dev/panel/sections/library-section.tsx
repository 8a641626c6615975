import type { ReactElement } from 'react';
import type { PreviewControls } from '@/dev/preview-controls';

export function LibrarySection({ controls }: { controls: PreviewControls }): ReactElement {
    return (
        <section>
            <h2>Replace the library</h2>
            <div className="panel-row">
                <button type="button" onClick={() => controls.replaceLibrary('empty')}>
                    Empty
                </button>
                <button type="button" onClick={() => controls.replaceLibrary('sample')}>
                    Sample
                </button>
                <button type="button" onClick={() => controls.replaceLibrary('large')}>
                    10,000 items
                </button>
            </div>
        </section>
    );
}
