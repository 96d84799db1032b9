export type Option<Value> = { value: Value; label: string };
