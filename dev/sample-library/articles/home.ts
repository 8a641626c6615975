export const CREME_BRULEE_HTML = `
<p>Crème brûlée has a reputation for being difficult, which restaurants are happy to encourage. It is
four ingredients and a low oven. The only real skill is taking it out while it still looks underdone,
and the only special equipment is patience, because it has to chill.</p>
<p>In early autumn I serve it with figs, roasted until their edges catch. They bring a little sharpness
and a little chew to a dessert that is otherwise all silk and glass.</p>
<h2>Ingredients</h2>
<ul>
<li>500 ml double cream</li>
<li>1 vanilla pod, split</li>
<li>5 egg yolks</li>
<li>60 g caster sugar, and more for the top</li>
<li>4 ripe figs and a spoonful of honey</li>
</ul>
<h2>Method</h2>
<ol>
<li>Warm the cream with the vanilla until it steams. Cover it and leave it for fifteen minutes. Heat the
oven to <strong>150 °C</strong>.</li>
<li>Stir the yolks and sugar together without making foam. Pour in the cream in a thin stream, stirring
all the time, then strain it into four shallow dishes.</li>
<li>Stand the dishes in a tin, add hot water to come halfway up, and bake for about thirty minutes. The
middle should <em>wobble like jelly</em>. Chill for at least four hours.</li>
<li>Halve the figs on a wooden board, brush them with honey and roast them in a hot oven for ten
minutes.</li>
<li>Scatter a thin, even layer of sugar over each custard and melt it with a torch, keeping the flame
moving. Wait two minutes for it to harden.</li>
</ol>
<h2>If it goes wrong</h2>
<p>A grainy custard was too hot, so lower the oven next time. A runny one needed five more minutes. If
the caramel turns soft, it was made too early: burn the sugar just before you carry the dishes to the
table. Keep the egg whites. They freeze well, and they are most of a pavlova. The empty
vanilla pod can go in the sugar jar, where it will work for another month.</p>`;

export const LAMPS_HTML = `
<p>The quickest way to make a small room feel smaller is to light it with one bright bulb in the middle
of the ceiling. Everything is visible and nothing is inviting. The corners go grey, and the walls seem
to lean in. The cure is not more light but more lights, each of them dimmer and lower down.</p>
<h2>Think in threes</h2>
<p>Give every room three sources at three heights: a pendant over the table, a floor lamp beside the
chair, and something small on a shelf. Set them in a rough triangle. The eye travels from one pool of
light to the next and reads the distance as space.</p>
<h2>The twelve that earn their place</h2>
<ul>
<li><strong>Overhead:</strong> an enamel dome, a paper globe and a layered shade that hides the bulb.</li>
<li><strong>On the wall:</strong> a swing arm, a plug-in sconce and a picture light. None takes any
floor.</li>
<li><strong>Standing:</strong> a slim reading lamp, an uplighter and a paper column for a dark
corner.</li>
<li><strong>On a shelf:</strong> a glass mushroom, a clamp lamp and a rechargeable lantern that follows
you to the balcony.</li>
</ul>
<h2>Bulbs matter more than shades</h2>
<p>Choose warm white, around 2700 kelvin, and use the same throughout the room. Look for a colour
rendering index above ninety, or wood and skin will both look tired. Four hundred lumens is plenty for
a table lamp. If you can fit a dimmer, fit one.</p>
<blockquote>Light the walls and the things you love, and let the middle of the room look after
itself.</blockquote>
<p>Hang a pendant lower than feels sensible, about seventy centimetres above the table. Then turn off the
ceiling light for a week. Most people never turn it on again, except to look for an earring. If you rent, keep the old
fitting in a cupboard and take the good lamps with you.</p>`;

export const LINE_LENGTH_HTML = `
<p>Reading is a series of small jumps. The eye lands on a word, takes in a few letters on either side,
and hops forward. At the end of the line it makes one long jump back, and has to find the start of the
next line without looking. Line length decides how often that jump happens and how often it misses.</p>
<h2>The comfortable range</h2>
<p>For a single column of text, aim for <strong>45 to 75 characters</strong>, counting spaces. Much
longer, and readers lose their place and read a line twice. Much shorter, and phrases break apart so
often that the rhythm of the sentence is lost. Captions and side notes can be narrower, because nobody
stays in them for long.</p>
<h2>Setting it</h2>
<p>Measure in characters instead of pixels, so that the column grows with the type. The <code>ch</code>
unit is the width of the digit zero, which is close enough:</p>
<pre>article {
  max-width: 66ch;
  margin-inline: auto;
  line-height: 1.5;
}</pre>
<p>Length and spacing work together. A longer line needs more room above and below it to guide the eye
back, and a short one can be set tighter. Headings need less spacing than body text at any width.</p>
<h2>On a phone</h2>
<p>A small screen holds about forty characters at a readable size. Do not shrink the type to fit more.
Trim the margins, leave the right edge ragged and turn on hyphenation for languages with long words.
Justified text in a narrow column opens rivers of white that are worse than any rag.</p>
<h3>A quick test</h3>
<p>Type the alphabet two and a half times and see whether it fits on one line. Then ignore the result,
make a cup of tea and read three pages of the real text. If you forget that you were testing, the
measure is right. If your finger creeps up to the margin to keep your place, it is still too long.</p>`;
