// Safari runs this script in the open page and passes the result to the extension.
// biome-ignore lint/correctness/noUnusedVariables: Safari looks up this global by name.
var ExtensionPreprocessingJS = {
    run(parameters) {
        // Bounds the extension's memory. The byte limit is applied when the file is written.
        const maxCharacterCount = 5 * 1024 * 1024;
        const isHtml = document.contentType.includes('html');
        parameters.completionFunction({
            url: document.URL,
            title: document.title,
            html: isHtml ? document.documentElement.outerHTML.slice(0, maxCharacterCount) : '',
        });
    },
};
