"""Admin routes for picks, collections and the featured pick."""

from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Query

from hayani.auth.dependencies import CurrentAdmin, RoleRequirement
from hayani.core.database import DatabaseSession
from hayani.core.pagination import Page
from hayani.ebooks import admin_service, curation
from hayani.ebooks.admin_schemas import (
    AdminEbook,
    AdminEbookQuery,
    EbookCollectionOrderRequest,
    EbookCollectionRequest,
    EbookCuration,
    EbookRequest,
    EbookStatistics,
    FeaturedEbookRequest,
)
from hayani.ebooks.models import EbookPick
from hayani.users.models import Role

router = APIRouter(
    prefix="/admin", tags=["admin", "ebooks"], dependencies=[Depends(RoleRequirement(Role.ADMIN))]
)


@router.get("/ebooks")
async def list_admin_ebooks(
    query: Annotated[AdminEbookQuery, Query()], session: DatabaseSession
) -> Page[AdminEbook]:
    return await admin_service.list_ebooks(session, query)


@router.post("/ebooks", status_code=201)
async def create_ebook(
    request: EbookRequest, admin: CurrentAdmin, session: DatabaseSession
) -> AdminEbook:
    return await admin_service.save_ebook(session, EbookPick(), request, admin_id=admin.id)


@router.get("/ebook-statistics")
async def get_ebook_statistics(session: DatabaseSession) -> EbookStatistics:
    return await admin_service.get_statistics(session)


@router.get("/ebooks/{ebook_id}")
async def get_admin_ebook(ebook_id: UUID, session: DatabaseSession) -> AdminEbook:
    return await admin_service.get_admin_ebook(session, ebook_id)


@router.put("/ebooks/{ebook_id}")
async def update_ebook(
    ebook_id: UUID, request: EbookRequest, admin: CurrentAdmin, session: DatabaseSession
) -> AdminEbook:
    """Replace the pick's fields. A changed url resolves its broken-link reports."""
    return await admin_service.update_ebook(session, ebook_id, request, admin_id=admin.id)


@router.delete("/ebooks/{ebook_id}", status_code=204)
async def delete_ebook_draft(ebook_id: UUID, session: DatabaseSession) -> None:
    await admin_service.delete_draft(session, ebook_id)


@router.delete("/ebooks/{ebook_id}/link-reports", status_code=204)
async def resolve_link_reports(ebook_id: UUID, session: DatabaseSession) -> None:
    await admin_service.resolve_link_reports(session, ebook_id)


@router.get("/ebook-curation")
async def get_ebook_curation(session: DatabaseSession) -> EbookCuration:
    return await curation.get_curation(session)


@router.put("/ebook-curation/featured", status_code=204)
async def set_featured_ebook(request: FeaturedEbookRequest, session: DatabaseSession) -> None:
    await curation.set_featured_ebook(session, request.ebook_id)


@router.put("/ebook-curation/order", status_code=204)
async def reorder_ebook_collections(
    request: EbookCollectionOrderRequest, session: DatabaseSession
) -> None:
    await curation.reorder_collections(session, request.collection_ids)


@router.post("/ebook-collections", status_code=204)
async def create_ebook_collection(
    request: EbookCollectionRequest, session: DatabaseSession
) -> None:
    await curation.create_collection(session, request)


@router.put("/ebook-collections/{collection_id}", status_code=204)
async def update_ebook_collection(
    collection_id: UUID, request: EbookCollectionRequest, session: DatabaseSession
) -> None:
    collection = await curation.get_collection(session, collection_id)
    await curation.update_collection(session, collection, request)


@router.delete("/ebook-collections/{collection_id}", status_code=204)
async def delete_ebook_collection(collection_id: UUID, session: DatabaseSession) -> None:
    await session.delete(await curation.get_collection(session, collection_id))
