import { decodeHTML } from 'entities/decode';
import { parseJsonOrNull } from '@/utils/parse-json';
import { yieldWhenDue } from '@/utils/time-slicing';
import { collapseWhitespace } from './text';

/** A JSON-LD object. */
export type Entity = Record<string, unknown>;

/** `JSON.parse` cannot be sliced, so a longer script is ignored. */
const MAX_SOURCE_LENGTH = 300_000;
const MAX_ENTITY_COUNT = 200;

function isEntity(value: unknown): value is Entity {
    return typeof value === 'object' && value !== null && !Array.isArray(value);
}

/** Returns the entities that describe the page: top-level ones and their `mainEntity`. */
export async function parseEntities(sources: string[]): Promise<Entity[]> {
    const entities: Entity[] = [];
    for (const source of sources.slice(0, MAX_ENTITY_COUNT)) {
        if (source.length > MAX_SOURCE_LENGTH) continue;
        // Many sites put raw line breaks inside strings, which JSON forbids.
        const topLevelEntities = [parseJsonOrNull(source.replaceAll('\n', ' '))]
            .flat()
            .flatMap((value) => (isEntity(value) ? [value, value['@graph']].flat() : []))
            .filter(isEntity)
            .slice(0, MAX_ENTITY_COUNT);
        for (const entity of topLevelEntities) {
            entities.push(entity);
            if (isEntity(entity.mainEntity)) entities.push(entity.mainEntity);
        }
        await yieldWhenDue();
    }
    return entities.slice(0, MAX_ENTITY_COUNT);
}

export function getEntityTypes(entity: Entity): string[] {
    return [entity['@type']].flat().filter((type) => typeof type === 'string');
}

/** Reads a property that is a string, an entity with a string under `key`, or a list of either. */
export function getPropertyText(value: unknown, key: 'name' | 'url' = 'name'): string {
    const firstValue: unknown = Array.isArray(value) ? value[0] : value;
    const text = isEntity(firstValue) ? firstValue[key] : firstValue;
    if (typeof text !== 'string') return '';
    return key === 'url' ? text.trim() : collapseWhitespace(decodeHTML(text));
}

/** Returns the names in the page's `BreadcrumbList`, from the home page down. */
export function getBreadcrumbNames(entities: Entity[]): string[] {
    const list = entities.find((entity) => getEntityTypes(entity).includes('BreadcrumbList'));
    return [list?.itemListElement]
        .flat()
        .filter(isEntity)
        .map((crumb) => getPropertyText(crumb.name ?? crumb.item));
}
