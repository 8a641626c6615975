import { runInNewContext } from 'node:vm';
import { LIMITS } from '@/utils/limits';
import { IOS_SHEET_DIRECTORY, readProjectFile } from './project-files';

/** Runs the preprocessing script as Safari does, and returns what it passes to the extension. */
function runPageScript(contentType: string, outerHTML: string): Record<string, string> {
    const completionFunction = jest.fn();
    const document = {
        URL: 'https://example.com/a',
        title: 'Ridge walks',
        contentType,
        documentElement: { outerHTML },
    };
    const script = readProjectFile(`${IOS_SHEET_DIRECTORY}/read-page.js`);
    runInNewContext(`${script}; ExtensionPreprocessingJS.run({ completionFunction })`, {
        document,
        completionFunction,
    });
    return completionFunction.mock.calls[0][0];
}

test('passes the URL, title and HTML of the open page', () => {
    expect(runPageScript('text/html', '<html>Signed in</html>')).toEqual({
        url: 'https://example.com/a',
        title: 'Ridge walks',
        html: '<html>Signed in</html>',
    });
});

test('passes no HTML for an image that is open in its own tab', () => {
    expect(runPageScript('image/png', '<html><img></html>').html).toBe('');
});

test('truncates the HTML at the page limit', () => {
    const { html } = runPageScript('text/html', 'a'.repeat(LIMITS.pageByteCount + 1));

    expect(html?.length).toBe(LIMITS.pageByteCount);
});
