export async function up(db) {
  const outlivesUser = column =>
    column.references('users.id').onDelete('set null');

  await db.schema
    .createTable('reports')
    .addColumn('id', 'text', column => column.primaryKey())
    .addColumn('user_id', 'text', outlivesUser)
    .addColumn('place_id', 'text')
    .addColumn('place_name', 'text')
    .addColumn('issue_type', 'text', column => column.notNull())
    .addColumn('text', 'text', column => column.notNull())
    .addColumn('evidence_url', 'text')
    .addColumn('proposed_lat', 'double precision')
    .addColumn('proposed_lon', 'double precision')
    .addColumn('status', 'text', column => column.notNull())
    .addColumn('created_at', 'text', column => column.notNull())
    .addColumn('reviewer_id', 'text', outlivesUser)
    .addColumn('reviewer_note', 'text')
    .addColumn('reviewed_at', 'text')
    .addColumn('changes', 'text')
    .execute();

  for (const column of ['user_id', 'status', 'reviewer_id']) {
    await db.schema
      .createIndex(`reports_by_${column}`)
      .on('reports')
      .columns([column, 'created_at'])
      .execute();
  }
}
