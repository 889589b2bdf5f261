const ZOOM = { max: 8, min: 1, step: 2, tap: 3 };

export { ZOOM };
