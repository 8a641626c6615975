import Globe from 'lucide-react-native/icons/globe';
import Image from 'lucide-react-native/icons/image';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Play from 'lucide-react-native/icons/play';
import Quote from 'lucide-react-native/icons/quote';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { IconComponent } from '@/components/ui/icon';
import type { ItemKind } from '@/utils/item-kinds';

export const KIND_ICONS: Record<ItemKind, IconComponent> = {
    web: Globe,
    photo: Image,
    screenshot: Smartphone,
    video: Play,
    app: LayoutGrid,
    text: Quote,
    post: MessageCircle,
};
