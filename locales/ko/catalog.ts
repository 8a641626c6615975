import calendar from './calendar.json';
import capture from './capture.json';
import common from './common.json';
import importExport from './import-export.json';
import itemDetail from './item-detail.json';
import library from './library.json';
import model from './model.json';
import purchase from './purchase.json';
import reader from './reader.json';
import recovery from './recovery.json';
import settings from './settings.json';
import sync from './sync.json';
import topics from './topics.json';
import trash from './trash.json';
import windows from './windows.json';

export const catalog = {
    calendar,
    capture,
    common,
    'import-export': importExport,
    'item-detail': itemDetail,
    library,
    model,
    purchase,
    reader,
    recovery,
    settings,
    sync,
    topics,
    trash,
    windows,
};
