export const HUT_TO_HUT_HTML = `
<p>The Picos de Europa rise straight out of the green north of Spain, so close to the Atlantic that
sailors once used them as a landmark. From the valley they look impossible: grey limestone towers
with no visible way between them. Up close there is always a path, and at the end of each day there
is a hut with soup on the stove.</p>
<p>We walked the central massif in late September, carrying <strong>seven kilos each</strong> and no
tent. Half board at each hut costs less than a hostel bed in Madrid, and it buys a bunk, a blanket,
three courses and more advice than you can use.</p>
<h2>The route</h2>
<ol>
<li><strong>Poncebos to Bulnes.</strong> A short first day up a gorge, to a village that no road
reaches.</li>
<li><strong>Bulnes to Urriellu.</strong> The long climb. Start before the sun reaches the slope and
fill every bottle at the last spring.</li>
<li><strong>Urriellu to Collado Jermoso.</strong> A day across bare rock, following cairns and paint
marks, with chamois for company.</li>
<li><strong>Down to Cordiñanes.</strong> Steep, shaded by beeches, and hard on the knees.</li>
</ol>
<h2>Water and weather</h2>
<p>Limestone swallows rain. Above the tree line there are almost no streams, so carry three litres and
ask each warden which springs are running. Fog is the other hazard. It rolls in from the sea after
lunch and can turn an obvious pass into a maze within ten minutes.</p>
<blockquote>If you can hear the cowbells but cannot see the cows, sit down and eat something. The
mountain will come back.</blockquote>
<p>That was the warden at Urriellu, and she was right. On the third afternoon we waited an hour on a
ledge, and then the cloud sank below us and lay in the valleys like milk, all the way to the coast.</p>
<h2>Before you go</h2>
<ul>
<li>Book the huts a month ahead for July and August.</li>
<li>Bring cash, a sheet liner and earplugs.</li>
<li>Check the <a href="/picos/snow-report">snow report</a>; gullies can hold ice into June.</li>
</ul>
<p>Leave a fifth day free. You will want it for the blue cheese, the cider and a very long sit beside
the river.</p>`;

export const WILD_SWIMMING_HTML = `
<p>The best river pools are rarely on a signpost. They sit a twenty minute walk upstream from where the
road gives up, below a waterfall or at the outside of a bend, where the current has spent a few
thousand winters digging a hole deep enough to swim in.</p>
<h2>Reading the map</h2>
<p>Look for contour lines that pinch together across a stream. That means a fall, and most falls have a
plunge pool. A footbridge or an old mill is another good sign. Then check which way the valley faces:
a pool that gets the afternoon sun can be <em>four degrees warmer</em> than one in the shade, and the
rocks will be warm enough to dry on.</p>
<h2>Getting in</h2>
<p>Find your way out before you get in. Then walk in slowly and breathe out as the water reaches your
chest. The first minute is the hard one: your breath goes quick and shallow, and every instinct tells
you to leave. Stay within your depth until it settles. After that the cold turns into a kind of fizz,
and you will understand why people do this in March.</p>
<ul>
<li>Never swim alone, and never jump into water that you have not checked.</li>
<li>Stay away for three days after heavy rain, when rivers run fast and dirty.</li>
<li>Keep clear of weirs and of the white water directly under a fall.</li>
<li>Wear a bright cap so that your friends can see you.</li>
</ul>
<h2>Warming up</h2>
<p>You keep cooling for a while after you get out, so leave the water while you still feel good. Dress
from the top down, put on a hat, and drink something hot. A brisk walk back to the road does more than
any blanket.</p>
<p>Take your rubbish home, leave the stones where they lie and keep the noise down. Dippers nest behind
these waterfalls, and they were here first. If you find a
perfect pool, tell one friend and leave it off the map.</p>`;

export const BOWERBIRD_HTML = `
<p>On the floor of an Australian rainforest stand two neat walls of twigs, about as tall as a wine
bottle. In front of them lies a carpet of blue: parrot feathers, berries, petals, bottle caps, a
clothes peg. Nobody dropped these things. Each was chosen, carried here and put in its place by a
bird.</p>
<h2>Not a nest</h2>
<p>The male satin bowerbird never raises a chick in his bower. It is a stage. A female steps into the
avenue between the walls and watches while he picks up a favourite object, flares his wings and
buzzes like a small machine. She may visit several bowers over a few weeks before she decides, and
then she builds the real nest elsewhere, by herself.</p>
<p>Young males are green, like the females, and take about seven years to turn glossy blue-black. They
spend that time practising. Their first bowers lean, sag and fall over, and they often visit older
males to see how the work is done.</p>
<h2>Why blue?</h2>
<p>No one is certain. Blue is rare in the forest, so a large collection may prove that its owner can
search widely and defend what he finds. It may also simply set off his plumage and his violet eyes.
What is clear is that he cares. Put a red object on his court and he will carry it away within
minutes.</p>
<blockquote>A collection is not what you have picked up. It is what you have decided to keep.</blockquote>
<h2>Thieves next door</h2>
<p>The easiest place to find a blue feather is a neighbour's bower. Males raid each other constantly,
and a prized object can travel around a hillside all season. If you walk in bowerbird country, cut
through the plastic rings from milk bottles before you throw them away. They are exactly the right
colour, and exactly the wrong size for a curious bird's neck. And if your blue pen goes missing from the
campsite, you know where to look.</p>`;

export const NIGHT_TRAIN_HTML = `
<p>There is a moment, somewhere after midnight, when the train stops at a station whose name you cannot
read, and you lift the blind an inch, and a man on the platform is eating a sandwich under a lamp.
Then the carriage sighs and moves on. No flight has ever given me anything as good.</p>
<h2>Choosing a berth</h2>
<p>A <strong>seat</strong> is cheap and you will regret it by two in the morning. A
<strong>couchette</strong> is a padded shelf in a compartment of four or six, with a sheet and a
blanket, and it is all that most people need. A <strong>sleeper</strong> has a real mattress, a basin
and a door that is yours alone. Take the top bunk if you like privacy and the bottom one if you like
the window. In either case ask for the middle of the carriage, away from the wheels and the doors.</p>
<h2>What it really costs</h2>
<p>The fare looks high beside a budget flight until you add the hotel night, two airport transfers and
the bag. Tickets go on sale months ahead, and the cheap ones vanish first on Fridays. Travel on a
Tuesday and you may have the compartment to yourself.</p>
<h2>Sleeping well</h2>
<ul>
<li>Pack a small bag for the night, so that the big one can stay on the rack.</li>
<li>Bring dinner. Many trains have no restaurant car.</li>
<li>Earplugs matter more than a pillow.</li>
<li>Leave two hours for any connection in the morning.</li>
</ul>
<p>You will not sleep as you do at home. You will drift, and surface, and drift again, and at seven the
attendant will knock with coffee and a roll. Then you raise the blind on mountains that were not there
last night, and step down into the middle of a city with the whole day still ahead of you.</p>`;
