/** SQL expressions for the JSON of the current `items` row's cover and attachments. */

export const COVER_JSON = `iif(cover_path IS NULL, NULL,
    json_object('path', cover_path, 'width', cover_width, 'height', cover_height))`;

/** Properties are in the order of the sync schema, so that equal values have equal JSON. */
export const ATTACHMENTS_JSON = `(
    SELECT json_group_array(json_object('id', id, 'localPath', local_path,
        'thumbnailPath', thumbnail_path, 'width', width, 'height', height, 'mime', mime)
        ORDER BY position)
    FROM attachments WHERE attachments.item_id = items.id)`;
