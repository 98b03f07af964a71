from uuid import UUID

from django.db.models import QuerySet
from django.http import HttpResponseBase
from django.shortcuts import get_object_or_404
from drf_spectacular.utils import extend_schema, extend_schema_view
from rest_framework import generics
from rest_framework.response import Response
from rest_framework.views import APIView

from twirl.accounts.authentication import UserRequest
from twirl.core.serialization import serialize_instance
from twirl.core.task_queue import enqueue_on_commit
from twirl.core.validation import validate_body
from twirl.media.models import Media
from twirl.media.responses import build_media_response, media_schema
from twirl.media.serializers import MediaSerializer
from twirl.media.services import copy_media
from twirl.tryon.models import TryOnJob
from twirl.tryon.selectors import prefetch_job_details
from twirl.tryon.serializers.jobs import TryOnCreateSerializer, TryOnJobSerializer, TryOnQuotaSerializer
from twirl.tryon.services.jobs import create_job, fail_overdue_jobs
from twirl.tryon.services.quota import get_quota
from twirl.tryon.tasks import render_job


@extend_schema_view(get=extend_schema(operation_id="listTryOnJobs"))
class JobListView(generics.ListAPIView):
    request: UserRequest
    queryset = TryOnJob.objects.none()
    serializer_class = TryOnJobSerializer
    filterset_fields = ["status"]

    def get_queryset(self) -> QuerySet[TryOnJob]:
        return prefetch_job_details(self.request.user.tryon_jobs.all())

    @extend_schema(operation_id="createTryOnJob", request=TryOnCreateSerializer, responses={201: TryOnJobSerializer})
    def post(self, request: UserRequest) -> Response:
        job = create_job(user=request.user, **validate_body(TryOnCreateSerializer, request))
        enqueue_on_commit(render_job, str(job.id))
        return Response(serialize_instance(TryOnJobSerializer, self.get_queryset().get(id=job.id)), status=201)


class JobDetailView(APIView):
    @extend_schema(operation_id="getTryOnJob", responses=TryOnJobSerializer)
    def get(self, request: UserRequest, pk: UUID) -> Response:
        jobs = request.user.tryon_jobs.filter(id=pk)
        # The timeout also has to apply while no worker is running.
        fail_overdue_jobs(jobs)
        return Response(serialize_instance(TryOnJobSerializer, get_object_or_404(prefetch_job_details(jobs))))

    @extend_schema(operation_id="deleteTryOnJob", responses={204: None})
    def delete(self, request: UserRequest, pk: UUID) -> Response:
        get_object_or_404(request.user.tryon_jobs.select_for_update(), id=pk).delete()
        return Response(status=204)


class JobResultView(APIView):
    @media_schema
    @extend_schema(operation_id="getTryOnResult")
    def get(self, request: UserRequest, pk: UUID) -> HttpResponseBase:
        return build_media_response(request, get_object_or_404(request.user.tryon_jobs, id=pk).result)


class JobUploadView(APIView):
    @extend_schema(operation_id="copyTryOnResultToUpload", request=None, responses={201: MediaSerializer})
    def post(self, request: UserRequest, pk: UUID) -> Response:
        """Copy a result of the user's own avatar to a new upload, which a look can claim."""
        job = get_object_or_404(request.user.tryon_jobs, id=pk, avatar__is_self=True)
        upload = copy_media(get_object_or_404(Media, id=job.result_id), owner_id=request.user.id, is_attached=False)
        return Response(MediaSerializer(upload).data, status=201)


class QuotaView(APIView):
    @extend_schema(operation_id="getTryOnQuota", responses=TryOnQuotaSerializer)
    def get(self, request: UserRequest) -> Response:
        return Response(TryOnQuotaSerializer(get_quota(request.user)).data)
