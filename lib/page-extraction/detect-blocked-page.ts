import { parseWebUrl } from '@/utils/web-url';
import type { PageDeclarations } from './read-declarations';

/** A page with more text than this is content, even when it is about CAPTCHAs or logging in. */
const MAX_CHALLENGE_TEXT_LENGTH = 1200;
const MAX_CONSENT_TEXT_LENGTH = 4000;
const MAX_LOGIN_TEXT_LENGTH = 200;

const CHALLENGE_TITLE_PATTERN =
    /^(?:just a moment|one moment, please|attention required|access (?:to this page has been )?denied|(?:403 )?forbidden|(?:429 )?too many requests|blocked|security check|client challenge|robot check|captcha|human verification|pardon our interruption|ddos-guard)\W*(?:$|[|:–-])/i;
const CHALLENGE_TEXT_PATTERN =
    /(?:not|are you) a (?:ro)?bot\b|(?:verify|verifying|confirm|prove) (?:that )?you(?: are|'re|’re) (?:a )?human|checking your browser|unusual traffic from|enable (?:javascript and cookies|js and disable)|(?:you(?: have|'ve|’ve)|request has) been blocked|(?:complete|solve) the (?:captcha|security check)|wait for verification|incapsula incident|人机验证|安全验证|环境异常/i;
const CONSENT_TITLE_PATTERN =
    /^(?:before you continue|bevor sie (?:zu .+ weitergehen|fortfahren)|avant d.accéder|antes de (?:ir a|continuar)|we value your privacy|your privacy choices|cookie (?:consent|wall))/i;
const LOGIN_TITLE_PATTERN =
    /^(?:log ?in|sign[ -]?in|anmelden|connexion|se connecter|iniciar sesión|accedi|entrar|вход|ログイン|登录|로그인)(?: (?:to|or|required|with)\b|\s*[|•·:/–-]|$)/i;
const PARKED_TITLE_PATTERN =
    /^\S{1,253}\.[a-z]{2,24} (?:domain )?(?:is|may be) for sale[.!]?(?:$| [|–-])|\bthis (?:domain(?: name)?|website) (?:is|may be) for sale/i;
const PARKED_TEXT_PATTERN =
    /buy this domain|this domain(?: name)? (?:(?:is|may be) for sale|is parked|has expired)|is parked free/i;
const GATE_HOST_PATTERN = /^(?:consent|myprivacy|login|signin|accounts|sso)\./;
const GATE_PATH_PATTERN =
    /\/(?:log-?in|sign[-_]?in|authwall|consent|cookiewall|captcha)(?:\.\w+)?\/?$/i;

function isGateUrl(url: string): boolean {
    const parts = parseWebUrl(url);
    return (
        parts !== null && (GATE_HOST_PATTERN.test(parts.host) || GATE_PATH_PATTERN.test(parts.path))
    );
}

/**
 * Returns whether the page is a bot check, consent wall, login page or parked domain. `text` is its
 * main text.
 */
export function isBlockedPage(declarations: PageDeclarations, text: string, url: string): boolean {
    const { documentTitle, hasPasswordField, meta } = declarations;
    // A domain seller's page can be longer than the article that it replaces.
    if (PARKED_TITLE_PATTERN.test(documentTitle)) return true;
    if (text.length > MAX_CONSENT_TEXT_LENGTH) return false;
    if (CONSENT_TITLE_PATTERN.test(documentTitle)) return true;
    if (text.length > MAX_CHALLENGE_TEXT_LENGTH) return false;
    if (isGateUrl(url) || CHALLENGE_TITLE_PATTERN.test(documentTitle)) return true;
    if (
        LOGIN_TITLE_PATTERN.test(documentTitle) &&
        (hasPasswordField || text.length < MAX_LOGIN_TEXT_LENGTH)
    )
        return true;
    // A page that describes itself for sharing is the page that was asked for.
    if (meta.has('og:title')) return false;
    if (hasPasswordField && text.length < MAX_LOGIN_TEXT_LENGTH) return true;
    const titleAndText = `${documentTitle}\n${text}`;
    return CHALLENGE_TEXT_PATTERN.test(titleAndText) || PARKED_TEXT_PATTERN.test(titleAndText);
}
