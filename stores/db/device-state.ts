import type { ZodType } from 'zod';
import { type RowReader, selectValues, type Transaction } from './transaction';

/** A value that is stored on this device and never syncs. Each feature declares its own. */
export interface DeviceStateEntry<Value> {
    name: string;
    schema: ZodType<Value>;
    defaultValue: Value;
}

export async function getDeviceState<Value>(
    reader: RowReader,
    { name, schema, defaultValue }: DeviceStateEntry<Value>
): Promise<Value> {
    const [valueJson] = await selectValues(
        reader,
        'SELECT value_json AS value FROM device_state WHERE name = ?',
        [name]
    );
    return valueJson === undefined ? defaultValue : schema.parse(JSON.parse(valueJson));
}

export async function setDeviceState<Value>(
    transaction: Transaction,
    { name }: DeviceStateEntry<Value>,
    value: Value
): Promise<void> {
    await transaction.runStatement('INSERT OR REPLACE INTO device_state VALUES (?, ?)', [
        name,
        JSON.stringify(value),
    ]);
    transaction.reportChange(['deviceState']);
}
