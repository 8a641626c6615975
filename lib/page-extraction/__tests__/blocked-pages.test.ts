import { ARTICLE_BODY, createMeta, extractTestPage } from './create-page';

const PASSWORD_FORM = '<form><input name="user"><input type="password"></form>';

test.each([
    { name: 'a challenge title', head: '<title>Just a moment...</title>', body: '' },
    { name: 'a challenge text', head: '<title>example.com</title>', body: 'Verify you are human.' },
    { name: 'a consent wall', head: '<title>Before you continue to Example</title>' },
    { name: 'a redirect to a consent host', url: 'https://consent.example.com/m?next=a' },
    { name: 'a login title', head: '<title>Sign in | Example</title>', body: PASSWORD_FORM },
    { name: 'a lone password form', head: '<title>Kirjaudu</title>', body: PASSWORD_FORM },
    { name: 'a redirect to a login path', url: 'https://example.com/login?next=a', body: '' },
    { name: 'a parked domain', head: '<title>example.com - This website is for sale!</title>' },
])('reports $name as blocked', async (page) => {
    expect((await extractTestPage(page)).isBlocked).toBe(true);
});

test.each([
    {
        name: 'an article about bot checks',
        head: '<title>Are you a robot? How CAPTCHAs work</title>',
        body: ARTICLE_BODY.repeat(3),
    },
    { name: 'an article beside a login form', body: PASSWORD_FORM + ARTICLE_BODY },
    { name: 'a title that starts like a challenge', head: '<title>Blocked drains</title>' },
    { name: 'an article about a sale', head: '<title>Chess.com is for sale, sources say</title>' },
    { name: 'a shared photo', head: createMeta('og:title', 'The tor'), body: PASSWORD_FORM },
    { name: 'a page without text', head: '<title>The tor</title>', body: '<img src="tor.jpg">' },
])('does not report $name as blocked', async (page) => {
    expect((await extractTestPage(page)).isBlocked).toBe(false);
});
