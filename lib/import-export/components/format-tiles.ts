import Compass from 'lucide-react-native/icons/compass';
import Package from 'lucide-react-native/icons/package';
import Table from 'lucide-react-native/icons/table';

/** The `IconTile` of each export format. */
export const FORMAT_TILES = {
    zip: { icon: Package, color: 'brand' },
    html: { icon: Compass, color: 'blue' },
    csv: { icon: Table, color: 'green' },
} as const;
