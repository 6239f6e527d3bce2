/** The app's look, for pages that run no script. Its fonts are named as in the browser app's own sheet. */
export const STYLE = `
* { box-sizing: border-box; }
html, body { height: auto; margin: 0; }
body { background: #e8f0fb; color: #0a0a0a; font: 15px/1.6 DMSans-Regular, sans-serif; word-break: keep-all; overflow-wrap: anywhere; }
body:lang(ko) { font-family: Pretendard-Regular, sans-serif; }
h1, h2, a, dd { font-family: DMSans-Bold, sans-serif; font-weight: 700; }
:is(h1, h2, a, dd):lang(ko) { font-family: Pretendard-Bold, sans-serif; }
a { color: #024bab; text-decoration: none; }
a:hover { text-decoration: underline; }
.page { max-width: 720px; min-height: 100vh; margin: auto; background: #fff; box-shadow: -2px 0 0 #0a0a0a, 2px 0 0 #0a0a0a; }
header { display: flex; flex-wrap: wrap; align-items: center; gap: 0 16px; padding: 20px min(24px, 5vw); background: #024bab; border-bottom: 2px solid; }
header a { padding: 10px 0; color: #fff; }
.wordmark { margin-right: auto; padding: 2px 10px; border: 2px solid #0a0a0a; box-shadow: 4px 4px 0 #0a0a0a; background: #fff; color: #024bab; font: 700 20px/1.6 DMSans-Bold, sans-serif; }
.wordmark::before { content: 'Hoop'; }
.wordmark::after { content: 'Bell'; color: #fa731c; }
main { padding: 24px min(24px, 5vw) 48px; }
nav { display: flex; border: 2px solid; }
nav a { flex: auto; display: grid; place-content: center; min-height: 44px; padding: 4px 6px; color: inherit; font-size: 13px; line-height: 1.3; text-align: center; }
nav a + a { border-left: 2px solid #0a0a0a; }
nav [aria-current=page] { background: #024bab; color: #fff; }
h1 { margin: 28px 0 0; font-size: 24px; line-height: 1.3; }
h1 + p, dt { color: #4b5563; }
h2 { margin: 28px 0 4px; color: #024bab; font-size: 16px; }
p { margin: 4px 0; white-space: pre-line; }
.button { display: block; margin: 16px 0; padding: 10px; border: 2px solid #0a0a0a; box-shadow: 4px 4px 0 #0a0a0a; background: #024bab; color: #fff; text-align: center; }
dl { margin: 8px 0; padding: 4px 14px; border: 2px solid; }
dl div { display: flex; justify-content: space-between; gap: 16px; padding: 10px 0; }
dl div + div { border-top: 1px solid #e5e7eb; }
dt { flex: none; max-width: 50%; }
dd { margin: 0; text-align: right; white-space: pre-line; }
`;
