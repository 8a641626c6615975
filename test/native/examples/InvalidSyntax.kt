// Input for syntax.check.ts: the parenthesis is unclosed on purpose.
fun run( {}
